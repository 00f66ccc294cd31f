import { HomeScreen } from '../../screens/home/HomeScreen';
import { OwnMember } from '../../screens/home/OwnMember';

export const home = {
    sections: [{ name: 'Home', path: '', title: 'home.title', icon: 'home', component: HomeScreen }],
    listeners: [OwnMember],
};
