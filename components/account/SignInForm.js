import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { validateSignIn } from "../../domain/accounts";
import { useForm } from "../../hooks/useForm";
import { useSubmitKey } from "../../hooks/useSubmitKey";
import { SPACING } from "../../styles/theme";
import Button from "../ui/Button";
import EmailField from "./EmailField";
import PasswordField from "./PasswordField";

/** With `fixedEmail`, only that account can sign in. */
export default function SignInForm({ fixedEmail, onSubmit }) {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { email: fixedEmail ?? "", password: "" },
    validate: validateSignIn,
    onSubmit,
  });
  const submitKeyProps = useSubmitKey(form);

  return (
    <>
      <EmailField isReadOnly={Boolean(fixedEmail)} {...form.getField("email")} />
      <View>
        <PasswordField {...form.getField("password")} {...submitKeyProps} />
        <Button
          title="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate("PasswordReset", { email: form.values.email })}
          style={styles.resetLink}
        />
        <Button title="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end", marginVertical: SPACING.xs },
});
