import NameField from "../../../components/account/NameField";
import FormIntro from "../../../components/form/FormIntro";
import TextField from "../../../components/form/TextField";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Screen from "../../../components/ui/Screen";
import { useSession } from "../../../context/SessionContext";
import { suggestOrderNumberPrefix, validateNewOrganization } from "../../../domain/accounts";
import { formatOrderNumber } from "../../../domain/recordNumbers";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useForm } from "../../../hooks/useForm";
import { useToday } from "../../../hooks/useNow";
import { useSubmitKey } from "../../../hooks/useSubmitKey";

export default function CreateOrganizationScreen() {
  const { createOrganization } = useSession();
  const today = useToday();
  const form = useForm({
    initialValues: { displayName: "", name: "", orderNumberPrefix: "" },
    validate: validateNewOrganization,
    onSubmit: createOrganization,
  });
  const submitKeyProps = useSubmitKey(form);
  useDiscardGuard(form.isDirty);

  const { orderNumberPrefix } = form.values;
  const examplePrefix = orderNumberPrefix.trim().toUpperCase() || "ABC";

  // The prefix follows the name until the user types a different one.
  function handleNameChange(name) {
    const isPrefixSuggested = orderNumberPrefix === suggestOrderNumberPrefix(form.values.name);
    form.setValue("name", name);
    if (isPrefixSuggested) {
      form.setValue("orderNumberPrefix", suggestOrderNumberPrefix(name));
    }
  }

  return (
    <Screen
      title="Create an organization"
      submitCount={form.submitCount}
      footer={
        <Button title="Create organization" isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Card>
        <FormIntro
          icon="business-outline"
          message="As its admin you add labs and invite your team. You can inspect, too."
        />
        <NameField {...form.getField("displayName")} />
        <TextField
          label="Organization name"
          autoCapitalize="words"
          {...form.getField("name")}
          onChange={handleNameChange}
        />
        <TextField
          label="Order number prefix"
          hint={`Orders are numbered like ${formatOrderNumber(examplePrefix, today, "A301")}. The prefix can't be changed later.`}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getField("orderNumberPrefix")}
          {...submitKeyProps}
        />
      </Card>
    </Screen>
  );
}
