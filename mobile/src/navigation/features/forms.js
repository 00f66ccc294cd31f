import { FormScreen } from '../../screens/forms/FormScreen';
import { FormsScreen } from '../../screens/forms/FormsScreen';
import { SubmissionScreen } from '../../screens/forms/SubmissionScreen';

export const forms = {
    sections: [
        {
            name: 'Forms',
            path: 'forms',
            title: 'forms.title',
            icon: 'clipboard',
            component: FormsScreen,
            pickOne: 'forms.pickOne',
            resource: 'form',
            isRailOnly: true,
        },
    ],
    screens: [
        { name: 'Form', path: 'forms/:id', component: FormScreen, section: 'Forms' },
        { name: 'Submission', path: 'submissions/:id', component: SubmissionScreen, section: 'Forms' },
    ],
};
