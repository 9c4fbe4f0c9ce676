export const TONES = {
  neutral: { fillClassName: "bg-muted", color: "foreground" },
  strong: { fillClassName: "bg-bar", color: "onBar" },
  success: { fillClassName: "bg-success-fill", color: "success" },
  warning: { fillClassName: "bg-warning-fill", color: "warning" },
  danger: { fillClassName: "bg-danger-fill", color: "danger" },
} as const;

export type Tone = keyof typeof TONES;
