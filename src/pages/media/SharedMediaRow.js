import { useNavigation } from '@react-navigation/native';

import ListRow from '~/components/ListRow';

export default function SharedMediaRow({ conversationId }) {
    const navigation = useNavigation();
    return (
        <ListRow
            icon="image-multiple-outline"
            title="Shared media"
            description="Photos, videos and files"
            hasChevron
            onPress={() => navigation.navigate('SharedMedia', { conversationId })}
        />
    );
}
