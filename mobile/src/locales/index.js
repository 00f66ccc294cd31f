import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import chat from './en/chat.json';
import common from './en/common.json';
import entry from './en/entry.json';
import errors from './en/errors.json';
import home from './en/home.json';
import members from './en/members.json';
import projects from './en/projects.json';

const english = {
    account,
    chat,
    common,
    entry,
    errors,
    home,
    members,
    projects,
};

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: english } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
});
