import { NotFoundScreen } from "@/components/NotFoundScreen";

export default function UnknownRouteScreen() {
  return <NotFoundScreen subject="Page" />;
}
