import { SearchScreen } from '../../screens/search/SearchScreen';

export const search = {
    screens: [{ name: 'Search', path: 'search', component: SearchScreen }],
};
