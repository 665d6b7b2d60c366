import useAction from "../../store/useAction";
import { useDevice } from "../../store/useAppStore";
import Banner from "../ui/Banner";

export const OPEN_SETTINGS_FAILURE = {
  message: "Open your phone’s Settings app and find Tallyday.",
};

/** Says that a permission is denied, and links to system settings. */
export default function PermissionBanner(bannerProps) {
  const { system } = useDevice();
  const { runAction } = useAction();
  const action = {
    label: "Open",
    description: "Open system settings",
    onPress: () => runAction(system.openSettings, OPEN_SETTINGS_FAILURE),
  };
  return <Banner tone="warning" action={action} {...bannerProps} />;
}
