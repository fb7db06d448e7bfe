import { useState } from 'react';

import FormField from './FormField';
import IconButton from './IconButton';

export default function PasswordField(fieldProps) {
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <FormField
            secureTextEntry={!isRevealed}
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
