import { atLeastZero, roundToPaise, ZERO, type Decimal } from '../money';
import type { TaxRules } from './rules';

export interface Liability {
  taxable: Decimal;
  tax: Decimal;
  surcharge: Decimal;
  cess: Decimal;
  /** Tax, surcharge and cess together, before TDS is credited. */
  levy: Decimal;
  payable: Decimal;
  /** TDS above the tax and cess, which the return refunds. */
  excessTds: Decimal;
}

export function liabilityOn(
  taxable: Decimal,
  tds: Decimal,
  rules: TaxRules,
  surchargeRate: Decimal = ZERO,
): Liability {
  const tax = roundToPaise(taxable.times(rules.taxRate));
  const surcharge = roundToPaise(tax.times(surchargeRate));
  const cess = roundToPaise(tax.plus(surcharge).times(rules.cessRate));
  const levy = tax.plus(surcharge).plus(cess);
  const balance = levy.minus(tds);
  return {
    taxable,
    tax,
    surcharge,
    cess,
    levy,
    payable: atLeastZero(balance),
    excessTds: atLeastZero(balance.negated()),
  };
}
