import { Switch } from "react-native-paper";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
        />
      }
    />
  );
}
