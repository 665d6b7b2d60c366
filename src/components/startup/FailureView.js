import { StyleSheet } from "react-native";

import Button from "../ui/Button";
import MessageCard from "../ui/MessageCard";
import ScreenBackground from "../ui/ScreenBackground";
import ScrollContent from "../ui/ScrollContent";

export default function FailureView({ icon, title, message, onRetry }) {
  return (
    <ScreenBackground>
      <ScrollContent contentStyle={styles.content}>
        <MessageCard icon={icon} tone="warning" title={title} message={message}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
        </MessageCard>
      </ScrollContent>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
