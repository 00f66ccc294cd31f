import { paging } from '@tcb/domain/schemas/fields';
import { newProjectSchema, projectEditSchema, projectListSchema } from '@tcb/domain/schemas/projects';
import { createProject, deleteProject, editProject, joinProject } from './commands.js';
import { joinableIn } from './containers.js';
import { listProjects, projectType } from './record.js';

export const projects = {
    recordTypes: [projectType],
    routes: [
        {
            method: 'POST',
            path: '/projects',
            summary: 'Create a project and its chat thread',
            access: 'staff',
            body: newProjectSchema,
            creates: 'project',
            write: createProject,
        },
        {
            method: 'GET',
            path: '/projects',
            summary: 'List my projects, newest first',
            access: 'staff',
            query: projectListSchema,
            read: listProjects,
        },
        {
            method: 'GET',
            path: '/projects/joinable',
            summary: 'List the names of the projects that I am not in',
            access: 'admin',
            query: paging,
            read: joinableIn('projects', ['id', 'name']),
        },
        {
            method: 'GET',
            path: '/projects/:id',
            summary: 'Read a project',
            access: 'staff',
            read: (scope, { params }) => scope.record('project', params.id),
        },
        {
            method: 'PATCH',
            path: '/projects/:id',
            summary: 'Edit a project, its members or its status set; archive, restore or leave it',
            access: 'staff',
            body: projectEditSchema,
            answers: 'project',
            write: editProject,
        },
        {
            method: 'DELETE',
            path: '/projects/:id',
            summary: 'Delete a project with its tasks, topics, files and chat, and withdraw what it shared',
            access: 'staff',
            write: deleteProject,
        },
        {
            method: 'POST',
            path: '/projects/:id/join',
            summary: 'Join a project as an admin',
            access: 'admin',
            answers: 'project',
            write: joinProject,
        },
    ],
};
