import useAction from "../../store/useAction";
import { useAppStore, useServices } from "../../store/useAppStore";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import HeroCard from "../ui/HeroCard";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Stack from "../ui/Stack";
import Text from "../ui/Text";
import OnboardingStep from "./OnboardingStep";
import SecondaryActions from "./SecondaryActions";

function listPermissions(status) {
  const { foreground, background } = status?.access ?? {};
  return [
    {
      icon: "navigate",
      title: "Location",
      subtitle: "To find your office",
      value: foreground,
      requests: ["foreground"],
    },
    {
      icon: "infinite",
      title: "Location: Always",
      subtitle: "To count days in the background",
      value: foreground === "denied" ? "denied" : background,
      requests: ["foreground", "background"],
    },
    {
      icon: "notifications",
      title: "Notifications",
      subtitle: "When you arrive and leave",
      value: status?.notificationPermission,
      requests: ["notifications"],
    },
  ];
}

/** Continue asks for every undecided permission; a row asks for just its own. */
export default function PermissionStep({ onFinish, onBack }) {
  const services = useServices();
  const { runAction, isBusy } = useAction();
  const status = useAppStore((state) => state.deviceStatus);

  async function requestAllAndFinish() {
    await services.requestPermissions();
    onFinish();
  }

  function renderState({ title, value, requests }) {
    if (value === "granted") return <Chip tone="success" icon="checkmark-circle" label="Allowed" />;
    if (value === "denied") return <Chip tone="neutral" label="Off" />;
    return (
      <Button
        isSmall
        variant="tonal"
        label="Ask"
        aria-label={`Ask for ${title}`}
        onPress={() => runAction(() => services.requestPermissions(requests))}
      />
    );
  }

  return (
    <OnboardingStep
      stepNumber={3}
      title="Let it count for you"
      introduction="With “Always” location, your phone tells Tallyday when you reach or leave an office, even when the app is closed."
      actions={
        <>
          <Button label="Continue" isBusy={isBusy} onPress={() => runAction(requestAllAndFinish)} />
          <SecondaryActions
            skipLabel={
              status?.access.background === "granted"
                ? "Skip the rest"
                : "Skip, I’ll log days by hand"
            }
            onBack={onBack}
            onSkip={() => runAction(onFinish)}
          />
        </>
      }
    >
      <ListCard>
        {listPermissions(status).map((permission) => (
          <ListRow
            key={permission.title}
            icon={permission.icon}
            tone={permission.value === "granted" ? "success" : "accent"}
            title={permission.title}
            subtitle={permission.subtitle}
            trailing={renderState(permission)}
          />
        ))}
      </ListCard>
      <HeroCard>
        <Stack accessible isRow gap={14}>
          <Icon name="lock-closed" size={24} color="heroText" />
          <Stack isFlexible gap={2}>
            <Text variant="bodyStrong" color="heroText">
              Your visits stay on this phone
            </Text>
            <Text variant="secondary" color="heroTextSecondary">
              No account, no cloud and no tracking.
            </Text>
          </Stack>
        </Stack>
      </HeroCard>
    </OnboardingStep>
  );
}
