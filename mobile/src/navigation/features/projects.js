import { ProjectScreen } from '../../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../../screens/projects/ProjectsScreen';

export const projects = {
    sections: [
        {
            name: 'Projects',
            path: 'projects',
            title: 'projects.title',
            icon: 'briefcase',
            component: ProjectsScreen,
            pickOne: 'projects.pickOne',
        },
    ],
    screens: [{ name: 'Project', path: 'projects/:id', component: ProjectScreen, section: 'Projects' }],
};
