// The frame of a form that saves a money record.

import { t } from '../../i18n';
import Card from '../common/Card';
import Chips from '../common/Chips';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import FieldFrame from '../forms/FieldFrame';
import LargeAmountSheet from '../forms/LargeAmountSheet';
import LeaveGuard from '../forms/LeaveGuard';
import { people } from '../forms/options';
import SaveButton from '../forms/SaveButton';

/**
 * `useMoneyRecord` gives what `books` needs. `label` is the button's, and `above` goes over it.
 * @param {{ title: string, label?: string, form: MoneyForm | SchemaForm,
 *   books: { event: Event, occasions: Event[], chooseOccasion?: (eventId: string) => void },
 *   above?: ReactNode, children: ReactNode }} props
 */
export default function MoneyFormScreen({ title, label, form, books, above, children }) {
  const { event, occasions, chooseOccasion } = books;
  return (
    <Screen
      title={title}
      subtitle={event.name}
      footer={
        <>
          {above}
          <Notice error={form.error} />
          <SaveButton control={form.control} label={label} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Card>
        {children}
        {occasions.length > 1 ? (
          <FieldFrame label={t('occasions.booksOf')}>
            <Chips
              label={t('occasions.booksOf')}
              options={people(occasions)}
              value={event.id}
              onChange={chooseOccasion}
            />
          </FieldFrame>
        ) : null}
      </Card>
      {form.question ? <LargeAmountSheet {...form.question} /> : null}
      <LeaveGuard control={form.control} />
    </Screen>
  );
}
