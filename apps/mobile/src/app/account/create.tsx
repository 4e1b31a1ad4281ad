import { AccountForm } from "@/components/settings/AccountForm";

export default function CreateAccountScreen() {
  return <AccountForm action="register" />;
}
