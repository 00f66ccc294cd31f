import { HomeScreen } from '../../screens/home/HomeScreen';

export const home = {
    sections: [{ name: 'Home', path: '', title: 'home.title', icon: 'home', component: HomeScreen }],
};
