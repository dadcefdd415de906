import TextField from "../form/TextField";
import Card from "../ui/Card";

export default function LabDetailFields({ form }) {
  return (
    <Card>
      <TextField label="Lab name" isRequired autoCapitalize="words" {...form.getField("name")} />
      <TextField
        label="Shipping address"
        isRequired
        multiline
        hint="Printed on shipping labels, line for line."
        autoCapitalize="words"
        {...form.getField("shipAddress")}
      />
      <TextField
        label="Accreditations"
        isLastInput
        hint="Separate them with commas: AIHA EMLAP, NVLAP"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getField("accreditations")}
      />
    </Card>
  );
}
