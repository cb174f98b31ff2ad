import { MIN_CALENDAR_DATE } from "@kickwatt/core/schemas/calendarDate";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { AppText } from "../../../../components/AppText";
import { useServices } from "../../../../services/useServices";
import { useFormatters } from "../../../../services/useFormatters";
import { useTheme } from "../../../../theme/useTheme";

interface DateFieldProps {
  label: string;
  date: string;
  maximumDate: string;
  onChange: (date: string) => void;
}

/** Looks like a TextField and opens the platform's date picker. Dates are YYYY-MM-DD. */
export function DateField({ label, date, maximumDate, onChange }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: string) {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <View className="gap-1.5">
      <AppText variant="label" aria-hidden className="px-1">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatDate(date)}`}
        onPress={openPicker}
        className="min-h-14 flex-row items-center justify-between rounded-control border border-outline bg-surface px-4 active:opacity-60"
      >
        <AppText style={{ fontSize: 16 }}>{formatDate(date)}</AppText>
        <Calendar size={20} color={colors.onSurfaceVariant} />
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={date}
          minimumDate={MIN_CALENDAR_DATE}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
