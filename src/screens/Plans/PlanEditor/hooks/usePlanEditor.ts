import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDialogs } from '../../../../context/DialogContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import type { AppData } from '../../../../domain/appData';
import { findById } from '../../../../domain/collections/entity';
import { createDefaultTemplate, createPlan } from '../../../../domain/plans/plan';
import {
  createPlanFormSchema,
  getPlanChanges,
  toPlanFormInput,
  type PlanFormValues,
} from '../../../../domain/plans/planForm';
import { getRecurrence } from '../../../../domain/plans/planSeries';
import { findCurrentPlan, listPlans } from '../../../../domain/plans/planStatus';
import { getDefaultSubjectId } from '../../../../domain/records/recentSubjects';
import { useEditor } from '../../../../hooks/useEditor';
import { useIsPlusActive } from '../../../../hooks/useIsPlusActive';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';
import { addPlans, addSeries, deletePlan, savePlanChanges } from '../../../../stores/planActions';
import { saveNewSubject } from '../../../../stores/subjectActions';
import { useRequestEditScope } from './useRequestEditScope';

const DELETE_SCOPES = ['single', 'future', 'series'] as const;

/** Returns the plan `planId` with its series' rule, or a new plan on `date`. */
function loadDraft(data: AppData, { date, planId }: StackParamList['PlanEditor']) {
  const existingPlan = findById(listPlans(data, { startDate: date, endDate: date }), planId);
  const series = findById(data.planSeries, existingPlan?.seriesId);
  const draft = {
    plan: existingPlan ?? createPlan(createDefaultTemplate(getDefaultSubjectId(data)), date),
    recurrence: series ? getRecurrence(series, date) : null,
  };
  return { isNew: !existingPlan, draft };
}

export function usePlanEditor(params: StackParamList['PlanEditor']) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const { requestChoice } = useDialogs();
  const requestEditScope = useRequestEditScope();
  const subjectSchema = useSubjectInputSchema();
  const isPlus = useIsPlusActive();
  const books = useAppData(data => data.books);
  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [{ isNew, draft }] = useState(() => loadDraft(store.getState(), params));
  const isDeleted = useAppData(data => !isNew && !findCurrentPlan(data, draft.plan));
  const getCurrentPlan = () => findCurrentPlan(store.getState(), draft.plan) ?? draft.plan;

  const messages = {
    ...t('records.errors', { returnObjects: true }),
    ...t('plans.errors', { returnObjects: true }),
  };
  const form = useForm({
    resolver: zodResolver(createPlanFormSchema({ draft, books, subjectSchema, messages })),
    defaultValues: toPlanFormInput(draft),
  });

  function saveNewPlan({ subject, planFields, recurrence }: PlanFormValues) {
    const plan = { ...draft.plan, ...planFields };
    saveNewSubject(store, subject);
    if (recurrence) {
      addSeries(store, plan, recurrence);
    } else {
      addPlans(store, [plan]);
    }
  }

  async function saveChanges(values: PlanFormValues): Promise<boolean> {
    const changes = getPlanChanges(draft, values);
    if (Object.keys(changes).length === 0) {
      return true;
    }
    const scope = await requestEditScope(getCurrentPlan(), changes);
    if (scope) {
      saveNewSubject(store, values.subject);
      savePlanChanges(store, getCurrentPlan(), changes, scope);
    }
    return scope !== null;
  }

  function saveForm(values: PlanFormValues) {
    if (!isPlus && (draft.recurrence || values.recurrence)) {
      navigation.navigate('Purchase');
      return false;
    }
    return isNew ? saveNewPlan(values) : saveChanges(values);
  }

  const { handleSave, handleClose, confirmDelete, finishEditing } = useEditor({
    form,
    onSave: saveForm,
    isDeleted,
  });

  async function handleDelete() {
    if (!draft.recurrence) {
      return confirmDelete(t('plans.deleteDialog', { returnObjects: true }), () =>
        deletePlan(store, getCurrentPlan(), 'single'),
      );
    }
    const scope = await requestChoice({
      ...t('plans.deleteSeriesDialog', { returnObjects: true }),
      choices: DELETE_SCOPES.map(value => ({
        value,
        label: t(`plans.scopes.${value}`),
        variant: 'danger',
      })),
    });
    if (scope) {
      deletePlan(store, getCurrentPlan(), scope);
      finishEditing();
    }
  }

  return {
    form,
    draft,
    isNew,
    isLocked: draft.recurrence !== null && !isPlus,
    handleSave,
    handleClose,
    handleDelete,
  };
}
