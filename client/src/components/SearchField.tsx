import Search from "lucide-react-native/icons/search";
import { TextField, type TextFieldProps } from "./TextField";

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      icon={Search}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
