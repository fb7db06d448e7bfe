import { useState } from 'react';
import { Platform } from 'react-native';

import FormField from './FormField';
import IconButton from './IconButton';

// Android keyboards add the words of an ordinary field to their dictionary.
const REVEALED_KEYBOARD_TYPE = Platform.select({ android: 'visible-password', default: 'default' });

export default function PasswordField(fieldProps) {
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <FormField
            secureTextEntry={!isRevealed}
            keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            right={
                <IconButton
                    icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                    label={isRevealed ? 'Hide characters' : 'Show characters'}
                    color="textSecondary"
                    size={22}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            }
            {...fieldProps}
        />
    );
}
