import { valibotResolver } from '@hookform/resolvers/valibot'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'

/** `useForm` over a valibot `schema`. Errors appear at the first Save and then follow each edit. */
export function useSchemaForm(schema, defaultValues) {
  // In the default `criteriaMode`, an error in any field hides those of rules that span fields.
  const form = useForm({ resolver: valibotResolver(schema), defaultValues, criteriaMode: 'all' })
  const { subscribe, trigger } = form
  const { isSubmitted } = form.formState

  // The library revalidates only the edited field, but some rules span several fields.
  useEffect(() => {
    if (isSubmitted) return subscribe({ formState: { values: true }, callback: () => trigger() })
  }, [isSubmitted, subscribe, trigger])

  return form
}
