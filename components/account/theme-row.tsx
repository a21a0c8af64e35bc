import { useState, type ReactElement } from "react";
import { View } from "react-native-css/components";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { OptionRow } from "@/components/ui/option-row";
import { Row } from "@/components/ui/row";
import { messages } from "@/lib/i18n";
import type { ColorSchemePreference } from "@/services";
import { updateSettings, useSettingsStore } from "@/store/settings";

const THEMES: ColorSchemePreference[] = ["system", "light", "dark"];
const text = messages.account;

export function ThemeRow(): ReactElement {
  const currentTheme = useSettingsStore((settings) => settings.theme);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        icon="moon"
        tint="indigo"
        label={text.darkMode}
        value={text.themes[currentTheme]}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={text.darkMode}>
        <View role="radiogroup" aria-label={text.darkMode} className="gap-2">
          {THEMES.map((theme) => (
            <OptionRow
              key={theme}
              kind="radio"
              label={text.themes[theme]}
              description={theme === "system" ? text.systemThemeHint : undefined}
              isChecked={theme === currentTheme}
              isOutlined
              onPress={() => {
                updateSettings({ theme });
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
