@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css";

@import "nativewind/theme";

/* Sizes are in px, because 1rem is 14 points on a phone and 16 in a browser. */
@theme {
  --spacing: 4px;

  --radius-*: initial;
  --radius-tile: 9px;
  --radius-control: 14px;
  --radius-card: 16px;
  --radius-full: 999px;

  --text-*: initial;
  --text-large-title: 32px;
  --text-large-title--line-height: 1.2;
  --text-title: 24px;
  --text-title--line-height: 1.25;
  --text-heading: 18px;
  --text-heading--line-height: 1.33;
  --text-body: 16px;
  --text-body--line-height: 1.375;
  --text-callout: 14px;
  --text-callout--line-height: 1.43;
  --text-caption: 13px;
  --text-caption--line-height: 1.38;
  --text-footnote: 12px;
  --text-footnote--line-height: 1.34;
}

/* The values are in constants/colors.ts. ThemeScope supplies those of the current scheme. */
@theme inline {
  --color-*: initial;
  --color-primary: var(--primary);
  --color-danger-button: var(--dangerButton);
  --color-on-color: var(--onColor);
  --color-on-color-fill: var(--onColorFill);
  --color-blue: var(--blue);
  --color-green: var(--green);
  --color-purple: var(--purple);
  --color-indigo: var(--indigo);
  --color-orange: var(--orange);
  --color-red: var(--red);
  --color-gray: var(--gray);
  --color-background: var(--background);
  --color-surface: var(--surface);
  --color-raised: var(--raised);
  --color-track: var(--track);
  --color-separator: var(--separator);
  --color-outline: var(--outline);
  --color-foreground: var(--foreground);
  --color-secondary: var(--secondary);
  --color-chart: var(--chart);
  --color-chart-success: var(--chartSuccess);
  --color-info: var(--info);
  --color-info-fill: var(--infoFill);
  --color-success: var(--success);
  --color-success-fill: var(--successFill);
  --color-warning: var(--warning);
  --color-warning-fill: var(--warningFill);
  --color-accent: var(--accent);
  --color-accent-fill: var(--accentFill);
  --color-neutral: var(--neutral);
  --color-neutral-fill: var(--neutralFill);
  --color-danger: var(--danger);
  --color-danger-fill: var(--dangerFill);
  --color-gradient-start: var(--gradientStart);
  --color-gradient-end: var(--gradientEnd);
}
