import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Keyboard } from "react-native";
import { Pressable } from "react-native-css/components";
import DropDownPicker from "react-native-dropdown-picker";

import { CONTROL_HEIGHT, CONTROL_RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

import { Field } from "./field";
import { Icon } from "./icon";
import { Text } from "./text";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export interface SelectOption {
  label: string;
  value: string;
}

interface SelectFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: SelectOption[];
  placeholder?: string;
  hint?: string;
  isReadOnly?: boolean;
}

export function SelectField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  options,
  placeholder = messages.common.select,
  hint,
  isReadOnly = false,
}: Readonly<SelectFieldProps<Values, Output>>): ReactElement {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === field.value)?.label;
  const validBorderColor = isOpen ? colors.chart : colors.outline;
  const boxStyle = {
    borderWidth: 1.5,
    borderRadius: CONTROL_RADIUS,
    borderColor: fieldState.error ? colors.danger : validBorderColor,
    backgroundColor: isReadOnly ? colors.track : colors.surface,
  };

  function selectValue(value: string | undefined): void {
    playHaptic("selection");
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <DropDownPicker<string>
        items={options}
        value={field.value}
        setValue={(getValue) => selectValue(getValue(field.value))}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        disabled={isReadOnly}
        placeholder={placeholder}
        closeOnBackPressed
        dropDownDirection="BOTTOM"
        listMode="SCROLLVIEW"
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: "handled" }}
        maxHeight={264}
        searchable={options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH}
        searchPlaceholder={messages.common.search}
        searchPlaceholderTextColor={colors.secondary}
        searchTextInputProps={{ "aria-label": messages.common.search }}
        searchContainerStyle={{ borderBottomColor: colors.separator, padding: 4 }}
        searchTextInputStyle={{ borderWidth: 0, color: colors.foreground, minHeight: 44 }}
        translation={{ NOTHING_TO_SHOW: messages.common.noMatches }}
        props={{
          // The picker's TouchableOpacity does not forward `role` on a phone.
          accessibilityRole: "button",
          "aria-label": `${label}, ${selectedLabel ?? placeholder}`,
          "aria-expanded": isOpen,
        }}
        style={{ ...boxStyle, minHeight: CONTROL_HEIGHT, paddingHorizontal: 14 }}
        textStyle={{ fontSize: 16, color: colors.foreground }}
        placeholderStyle={{ color: colors.secondary }}
        // In the layout flow, the list neither hides behind later fields nor loses touches on Android.
        dropDownContainerStyle={{ ...boxStyle, position: "relative", top: 0, borderTopWidth: 0 }}
        ArrowUpIconComponent={() => <Icon name="chevron-up" size={18} />}
        ArrowDownIconComponent={() => (
          <Icon name={isReadOnly ? "lock-closed" : "chevron-down"} size={isReadOnly ? 16 : 18} />
        )}
        renderListItem={({ item, isSelected }) => (
          <Pressable
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(item.value)}
            className="min-h-11 flex-row items-center gap-2 px-3.5 py-2 active:opacity-60"
          >
            <Text weight={isSelected ? "semibold" : "regular"} className="flex-1">
              {item.label}
            </Text>
            {isSelected && <Icon name="checkmark" color="info" />}
          </Pressable>
        )}
      />
    </Field>
  );
}
