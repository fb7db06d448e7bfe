import CreateRoomScreen from './CreateRoomScreen';
import JoinRoomScreen from './join/JoinRoomScreen';
import ScanRoomScreen from './join/ScanRoomScreen';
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
    { name: 'ScanRoom', component: ScanRoomScreen },
    { name: 'RoomSettings', component: RoomSettingsScreen },
    { name: 'RoomMembers', component: RoomMembersScreen },
    { name: 'JoinRequests', component: JoinRequestsScreen },
    { name: 'CodePhrase', component: CodePhraseScreen },
];
