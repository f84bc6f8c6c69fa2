import type { Decimal } from '../money';
import type { Liability } from '../tax';

/** Tax, surcharge and cess together, before TDS is credited. */
export const levyOf = ({ tax, surcharge, cess }: Liability): Decimal =>
  tax.plus(surcharge).plus(cess);
