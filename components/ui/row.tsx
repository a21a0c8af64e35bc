import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { Pressable, Switch, View } from "react-native-css/components";

import type { Tint } from "@/constants/colors";
import { useColors } from "@/hooks/use-colors";
import { playHaptic } from "@/lib/feedback";

import { Divider } from "./card";
import { Icon, type IconName } from "./icon";
import { SolidIconTile } from "./icon-tile";
import { SectionHeader } from "./section-header";
import { Text } from "./text";

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ title, footnote, children }: Readonly<RowGroupProps>): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? <SectionHeader title={title} /> : null}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </View>
        ))}
      </View>
      {footnote ? (
        <Text variant="caption" color="secondary" className="px-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  descriptionLineCount?: number;
  icon?: IconName;
  /** Draws `icon` in white on a tile of this color. */
  tint?: Tint;
  /** Takes the position of `icon`: an avatar, for example. */
  leading?: ReactNode;
  isEmphasized?: boolean;
  isDestructive?: boolean;
}

function RowContent({
  label,
  description,
  descriptionLineCount,
  icon,
  tint,
  leading,
  isEmphasized,
  isDestructive,
}: Readonly<RowContentProps>): ReactElement {
  return (
    <>
      {leading}
      {icon && (tint ? <SolidIconTile icon={icon} tint={tint} /> : <Icon name={icon} />)}
      <View className="flex-1">
        <Text
          weight={isEmphasized ? "semibold" : "regular"}
          color={isDestructive ? "danger" : "foreground"}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

const ROW_CLASS_NAME = "min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3";

interface RowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  /** Shown after the row's button and outside it, so it may be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function Row({
  value,
  onPress,
  trailing,
  hasChevron,
  isDisabled = false,
  ...contentProps
}: Readonly<RowProps>): ReactElement {
  const isChevronShown = hasChevron ?? Boolean(onPress && !trailing && !contentProps.isDestructive);
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text variant="callout" color="secondary" className="max-w-1/2 text-right">
          {value}
        </Text>
      ) : null}
      {isChevronShown && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`${ROW_CLASS_NAME} active:opacity-60 ${isDisabled ? "opacity-50" : ""}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASS_NAME}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...contentProps
}: Readonly<SwitchRowProps>): ReactElement {
  const colors = useColors();

  function changeValue(nextValue: boolean): void {
    playHaptic("selection");
    onValueChange(nextValue);
  }

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      <RowContent {...contentProps} />
      <Switch
        // Switch does not forward `aria-label` on a phone.
        accessibilityLabel={contentProps.label}
        value={value}
        disabled={isDisabled}
        onValueChange={changeValue}
        trackColor={{ true: colors.green, false: colors.outline }}
        thumbColor={colors.onColor}
      />
    </View>
  );
}
