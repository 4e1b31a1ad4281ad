import { AccountForm } from "@/components/settings/AccountForm";

export default function SignInScreen() {
  return <AccountForm action="logIn" />;
}
