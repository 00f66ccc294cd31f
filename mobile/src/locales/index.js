import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import admin from './en/admin.json';
import attendance from './en/attendance.json';
import calendar from './en/calendar.json';
import chat from './en/chat.json';
import common from './en/common.json';
import edits from './en/edits.json';
import entry from './en/entry.json';
import errors from './en/errors.json';
import files from './en/files.json';
import forms from './en/forms.json';
import groups from './en/groups.json';
import home from './en/home.json';
import members from './en/members.json';
import notifications from './en/notifications.json';
import progress from './en/progress.json';
import projects from './en/projects.json';
import search from './en/search.json';
import spaces from './en/spaces.json';
import status from './en/status.json';
import tasks from './en/tasks.json';
import topics from './en/topics.json';
import website from './en/website.json';

const english = {
    account,
    admin,
    attendance,
    calendar,
    chat,
    common,
    edits,
    entry,
    errors,
    files,
    forms,
    groups,
    home,
    members,
    notifications,
    progress,
    projects,
    search,
    spaces,
    status,
    tasks,
    topics,
    website,
};

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: english } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
});
