import ChatsScreen from './chats/ChatsScreen';
import ConnectScreen from './connect/ConnectScreen';
import ProfileScreen from './connect/ProfileScreen';
import SearchScreen from './search/SearchScreen';

export default [
    { name: 'Chats', component: ChatsScreen },
    { name: 'Search', component: SearchScreen },
    { name: 'Connect', component: ConnectScreen },
    { name: 'Profile', component: ProfileScreen },
];
