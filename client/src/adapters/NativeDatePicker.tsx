import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "../components/Button";
import { Sheet } from "../components/Sheet";
import type { DatePickerProps } from "../ports/DatePicker";
import { useTheme } from "../theme/useTheme";

/** Both pickers work in the phone's time zone. new Date(date) would be UTC midnight, the day before in America. */
function parseLocalDate(date: string): Date {
  return moment(date).toDate();
}

function formatLocalDate(date: Date): string {
  return moment(date).format(moment.HTML5_FMT.DATE);
}

function getDateRange({ minimumDate, maximumDate }: DatePickerProps) {
  return { minimumDate: parseLocalDate(minimumDate), maximumDate: moment(maximumDate).endOf("day").toDate() };
}

/** Uses the imperative API, because the library's component opens the dialog again when a callback changes. */
function AndroidDateDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getDateRange(props),
      mode: "date",
      value: parseLocalDate(props.initialDate),
      onValueChange: (_event, date) => props.onConfirm(formatLocalDate(date)),
      onDismiss: props.onCancel,
      // The library calls no other callback when the dialog fails to open, and the field could not open it again.
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

function IosDateSheet(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseLocalDate(props.initialDate));
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...getDateRange(props)}
        mode="date"
        display="inline"
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
        style={{ alignSelf: "center" }}
      />
      <Button label={t("done")} onPress={() => props.onConfirm(formatLocalDate(date))} />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === "android" ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}
