import { useState } from "react";

import TextField from "../form/TextField";
import IconButton from "../ui/IconButton";

export default function PasswordField(fieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide password" : "Show password"}
          size={20}
          color="mutedText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
