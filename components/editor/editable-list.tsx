import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, View } from "react-native-css/components";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { FieldError } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useSheet } from "@/hooks/use-sheet";
import { moveItem } from "@/lib/array";
import { announceMessage, playHaptic } from "@/lib/feedback";
import { messages } from "@/lib/i18n";

const text = messages.editor;

interface ItemRow {
  label: string;
  description: string;
  leading: ReactNode;
  error?: string;
  onPress: () => void;
}

interface EditableListProps<Item> {
  title: string;
  items: readonly Item[];
  getRow: (item: Item, index: number) => ItemRow;
  onChange: (items: Item[]) => void;
  /** Without it, the list cannot grow. */
  addAction?: { label: string; onPress: () => void };
  footnote?: string;
  /** Hides the controls that reorder and remove. */
  isFixed?: boolean;
}

/** Rows that open an item's page, and that turn into move and remove buttons on request. */
export function EditableList<Item extends { key: string }>({
  title,
  items,
  getRow,
  onChange,
  addAction,
  footnote,
  isFixed = false,
}: Readonly<EditableListProps<Item>>): ReactElement {
  const [isEditingRequested, setIsEditingRequested] = useState(false);
  const removal = useSheet<{ key: string; label: string }>();
  const isEditable = !isFixed && items.length > 0;
  const isEditing = isEditable && isEditingRequested;

  function moveRow(label: string, fromIndex: number, toIndex: number): void {
    onChange(moveItem(items, fromIndex, toIndex));
    playHaptic("selection");
    announceMessage(text.moved(label, toIndex));
  }

  function removeRow(): void {
    onChange(items.filter(({ key }) => key !== removal.subject?.key));
    if (items.length === 1) setIsEditingRequested(false);
    removal.close();
  }

  function renderControls(key: string, label: string, index: number): ReactElement {
    return (
      <>
        <IconButton
          icon="arrow-up"
          size={20}
          label={text.moveUp(label)}
          isDisabled={index === 0}
          onPress={() => moveRow(label, index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={text.moveDown(label)}
          isDisabled={index === items.length - 1}
          onPress={() => moveRow(label, index, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          color="danger"
          label={text.removeItem(label)}
          onPress={() => removal.open({ key, label })}
        />
      </>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader
        title={title}
        action={
          isEditable && (
            <Pressable
              role="button"
              aria-label={isEditing ? text.finishListLabel(title) : text.editListLabel(title)}
              onPress={() => setIsEditingRequested(!isEditing)}
              className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-60"
            >
              <Text variant="callout" weight="semibold" color="info">
                {isEditing ? messages.common.done : text.editList}
              </Text>
            </Pressable>
          )
        }
      />
      <RowGroup footnote={footnote}>
        {items.map((item, index) => {
          const { error, ...row } = getRow(item, index);
          return (
            <View key={item.key}>
              {isEditing ? (
                <Row
                  label={row.label}
                  isEmphasized
                  trailing={renderControls(item.key, row.label, index)}
                />
              ) : (
                <Row {...row} isEmphasized descriptionLineCount={2} />
              )}
              {error ? (
                <View className="px-3 pb-3">
                  <FieldError message={error} />
                </View>
              ) : null}
            </View>
          );
        })}
        {addAction && (
          <Pressable
            role="button"
            onPress={() => addAction.onPress()}
            className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
          >
            <View className="h-9 w-9 items-center justify-center rounded-full bg-info-fill">
              <Icon name="add" size={22} color="info" />
            </View>
            <Text weight="semibold" color="info" className="flex-1">
              {addAction.label}
            </Text>
          </Pressable>
        )}
      </RowGroup>
      <ConfirmSheet
        isOpen={removal.isOpen}
        onClose={removal.close}
        onConfirm={removeRow}
        title={text.removeTitle}
        message={text.removeMessage(removal.subject?.label ?? "")}
        confirmLabel={messages.manage.remove}
        isDestructive
      />
    </View>
  );
}
