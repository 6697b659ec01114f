import { Eye } from '@tamagui/lucide-icons/icons/Eye';
import { EyeOff } from '@tamagui/lucide-icons/icons/EyeOff';
import { useState } from 'react';

import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';

export function PasswordField({ label, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          tone="neutral"
          style={{ marginRight: -10 }}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
