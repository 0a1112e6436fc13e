import type { Variant } from '@toile/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProductPreview } from './use-product-preview';
import { formatAmount, formatCount } from '../../features/formatting/numbers';
import { MEASUREMENT_LABELS } from '../../features/measurements/measurement-labels';
import {
  ChoiceChips,
  Column,
  Divider,
  ExpandableText,
  Icon,
  type IconSource,
  Row,
  Section,
  SkeletonBlock,
  Text,
  spacing,
} from '../../ui';

function Highlight({ icon, text }: { icon: IconSource; text: string }): ReactElement {
  return (
    <Row gap="sm" style={styles.shrinking}>
      <Icon source={icon} size={18} />
      <Text variant="caption" style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
}

interface TermProps {
  icon: IconSource;
  title: string;
  description: string;
}

function Term({ icon, title, description }: TermProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon source={icon} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSecondary">{description}</Text>
      </Column>
    </Row>
  );
}

function formatVariant({ name, extraPriceMinor }: Variant, currency: string): string {
  return extraPriceMinor > 0 ? `${name} +${formatAmount(extraPriceMinor, currency)}` : name;
}

interface ProductFactsProps {
  product: ProductPreview;
  /** Undefined until the product has loaded; empty if the store names none. */
  deliveryArea: string | undefined;
  isLoading: boolean;
  variantId: string | undefined;
  onSelectVariant: (variantId: string) => void;
}

export function ProductFacts({
  product,
  deliveryArea,
  isLoading,
  variantId,
  onSelectVariant,
}: ProductFactsProps): ReactElement {
  const { description, currency, variants = [], requiredMeasurementKeys = [] } = product;
  return (
    <Column hasGutter gap="lg" style={styles.facts}>
      <Row isWrapping style={styles.highlights}>
        <Highlight icon={Ruler} text="Made to your measurements" />
        <Highlight icon={Calendar} text={formatCount(product.leadDays, 'day')} />
      </Row>
      {variants.length > 0 && (
        <Section title="Fabric or colour">
          <ChoiceChips
            options={variants.map((variant) => ({
              value: variant.id,
              label: formatVariant(variant, currency),
            }))}
            selection={variantId}
            onPress={onSelectVariant}
          />
        </Section>
      )}
      {description === undefined && isLoading && (
        <Column gap="md">
          <SkeletonBlock width="92%" />
          <SkeletonBlock width="68%" />
        </Column>
      )}
      {description ? (
        <ExpandableText text={description} collapsedLineCount={6} color="textSecondary" />
      ) : null}
      <Divider />
      {requiredMeasurementKeys.length > 0 && (
        <Term
          icon={Ruler}
          title="Measurements needed"
          description={requiredMeasurementKeys.map((key) => MEASUREMENT_LABELS[key]).join(', ')}
        />
      )}
      {deliveryArea !== undefined && (
        <Term
          icon={Truck}
          title="Delivery included"
          description={deliveryArea || 'Ask the designer where they deliver.'}
        />
      )}
      <Term
        icon={ShieldCheck}
        title="Free cancellation"
        description="A full refund until the designer confirms."
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: spacing.sm },
  highlights: { columnGap: spacing.gutter, rowGap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
