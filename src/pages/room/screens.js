import CreateRoomScreen from './CreateRoomScreen';
import JoinRoomScreen from './join/JoinRoomScreen';
import RoomCreatedScreen from './RoomCreatedScreen';
import RoomsScreen from './RoomsScreen';
import CodePhraseScreen from './settings/CodePhraseScreen';
import JoinRequestsScreen from './settings/JoinRequestsScreen';
import RoomMembersScreen from './settings/RoomMembersScreen';
import RoomSettingsScreen from './settings/RoomSettingsScreen';

export default [
    { name: 'Rooms', component: RoomsScreen },
    { name: 'CreateRoom', component: CreateRoomScreen },
    { name: 'RoomCreated', component: RoomCreatedScreen },
    { name: 'JoinRoom', component: JoinRoomScreen },
    { name: 'RoomSettings', component: RoomSettingsScreen },
    { name: 'RoomMembers', component: RoomMembersScreen },
    { name: 'JoinRequests', component: JoinRequestsScreen },
    { name: 'CodePhrase', component: CodePhraseScreen },
];
