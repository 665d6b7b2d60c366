import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import Card from "./Card";
import Separator from "./Separator";

/** A card of rows with a line between each two. */
export default function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
