import TextField from "../form/TextField";

/** The member's own name, asked once when they create or join an organization. */
export default function NameField(fieldProps) {
  return (
    <TextField
      label="Your name"
      hint="As it should appear on reports and the chain of custody."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
