import { ProjectAboutScreen } from '../../screens/projects/ProjectAboutScreen';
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
    screens: [
        { name: 'Project', path: 'projects/:id', component: ProjectScreen, section: 'Projects', isForStaff: true },
        { name: 'ProjectAbout', path: 'projects/:id/about', component: ProjectAboutScreen, isForStaff: true },
    ],
};
