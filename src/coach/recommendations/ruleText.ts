import {
  convertToDisplayValue,
  GLUCOSE_FRACTION_DIGITS,
} from '../../domain/glucose';
import type { GlucoseUnit } from '../../domain/records';
import { createFormatter } from '../../localization/formatter';
import { i18n } from '../../localization/i18n';
import type { Language } from '../../localization/language';
import type { ScriptValue } from '../script';
import { PLACEHOLDER_PATTERN } from '../stepContents';
import { FACT_FORMATS, type FactFormat } from './factFormats';
import type { RecommendationRule, RuleFact, RuleFacts } from './rule';

export interface RuleTexts {
  title: string;
  text: string;
  reason: string;
  actionLabel: string;
}

/** Expects a matched `rule`, whose placeholders all have data. */
export function formatRuleTexts(
  rule: RecommendationRule,
  facts: RuleFacts,
  language: Language,
  unit: GlucoseUnit,
): RuleTexts {
  const { formatDate, formatDuration, formatNumber } =
    createFormatter(language);
  const t = i18n.getFixedT(language, 'glucose');
  const formatters: Record<FactFormat, (value: ScriptValue) => string> = {
    date: value => formatDate(String(value), 'dayMonth'),
    duration: value => formatDuration(Number(value)),
    glucose: value => {
      const displayValue = convertToDisplayValue(Number(value), unit);
      return `${formatNumber(displayValue, GLUCOSE_FRACTION_DIGITS[unit])} ${t(`unit.${unit}`)}`;
    },
    number: value => formatNumber(Number(value)),
    text: String,
  };
  const formatText = (key: keyof RuleTexts) =>
    rule[key][language].replace(
      PLACEHOLDER_PATTERN,
      (_placeholder, _source, name: RuleFact) =>
        formatters[FACT_FORMATS[name]](facts[name]),
    );
  return {
    title: formatText('title'),
    text: formatText('text'),
    reason: formatText('reason'),
    actionLabel: formatText('actionLabel'),
  };
}
