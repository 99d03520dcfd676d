// The Record form: checks, the questions that come before saving, and the save itself.

import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { CURRENCIES, looksLikeDuplicate } from '../../functions/domain/entry';
import { parse } from '../../functions/domain/fields';
import { LIMITS } from '../../functions/domain/limits';
import { formatFigures } from '../../functions/domain/money';
import { formatPhone } from '../../functions/domain/phone';
import { can, roleOf } from '../../functions/domain/roles';
import { schemas } from '../../functions/domain/schemas';
import { selectLatestGifts } from '../store/ledger/selectors';
import { loadSettled } from '../store/ledger/thunks';
import { recordEntry } from '../store/outbox/queue';
import { useFields } from './useSchemaForm';
import { useServices } from './useServices';

const blank = (collectorId) => ({
  contributorName: '',
  kind: 'cedis',
  amountPesewas: '',
  item: '',
  foreignCurrency: CURRENCIES[0],
  foreignAmount: '',
  contributorPhone: '',
  note: '',
  collectorId,
  givenTo: '',
  method: 'cash',
  reference: '',
  from: '',
  announce: 'full',
  replacesId: null,
});

/** The form filled in from an entry that is being corrected. */
function refilled(entry, event, uid) {
  const values = blank(uid);
  for (const name in values) values[name] = entry[name] || values[name];
  const keepsCollector = can(event, uid, 'recordForOthers') && roleOf(event, entry.collectorId);
  return {
    ...values,
    amountPesewas: values.amountPesewas && formatFigures(values.amountPesewas),
    foreignAmount: values.foreignAmount && formatFigures(values.foreignAmount),
    contributorPhone: values.contributorPhone && formatPhone(values.contributorPhone),
    collectorId: keepsCollector ? entry.collectorId : uid,
    givenTo: event.recipientsEver.includes(entry.givenTo) ? entry.givenTo : '',
    replacesId: entry.id,
  };
}

/** `question` is `{ kind: 'large' | 'duplicate', values }` while one waits for its answer. */
export function useRecordForm({ event, uid, replacing, id }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics, now } = useServices();
  const form = useFields('entry', replacing ? refilled(replacing, event, uid) : blank(uid));
  const [asking, setAsking] = useState(null);
  const [error, setError] = useState(null);
  const taken = useRef(false);

  useEffect(() => {
    dispatch(loadSettled(event.id));
  }, [dispatch, event.id]);

  async function save(values) {
    taken.current = true;
    try {
      await dispatch(recordEntry(id, event.id, values));
      haptics.saved();
    } catch (failure) {
      taken.current = false;
      setError(failure);
    }
  }

  function proceed(values, kinds) {
    if (taken.current) return;
    setAsking(kinds.length ? { values, kinds } : null);
    if (!kinds.length) save(values);
  }

  function check(values) {
    const entry = { ...values, createdAt: now() };
    const earlier = selectLatestGifts(store.getState(), event.id);
    const repeats = (each) => each.id !== values.replacesId && looksLikeDuplicate(entry, each);
    const kinds = [
      values.amountPesewas >= LIMITS.confirmPesewas && 'large',
      earlier.some(repeats) && 'duplicate',
    ];
    proceed(values, kinds.filter(Boolean));
  }

  // The form's own submit draws every field twice, so it is used only when there is a fault to show.
  function submit() {
    let values;
    try {
      values = parse(schemas.entry, form.getValues());
    } catch {
      form.handleSubmit(check)();
      return;
    }
    check(values);
  }

  return {
    form,
    error,
    submit,
    question: asking && { kind: asking.kinds[0], values: asking.values },
    confirm: () => proceed(asking.values, asking.kinds.slice(1)),
    cancel: () => setAsking(null),
  };
}
