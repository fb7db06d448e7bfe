import ContactInfoScreen from './contact/ContactInfoScreen';
import VerifyContactScreen from './contact/VerifyContactScreen';
import ConversationScreen from './ConversationScreen';
import ForwardScreen from './forward/ForwardScreen';

export default [
    { name: 'Conversation', component: ConversationScreen },
    { name: 'ContactInfo', component: ContactInfoScreen },
    { name: 'VerifyContact', component: VerifyContactScreen },
    { name: 'Forward', component: ForwardScreen },
];
