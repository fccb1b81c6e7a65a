import { useForm, useWatch } from 'react-hook-form';
import { TextField } from '../components/form/TextField';
import { filterAddresses } from '../utils/addresses';

const MIN_SEARCHABLE_COUNT = 8;

/** The `addresses` that match what is typed in `searchField`, which is `null` for a short list. */
export function useAddressSearch(addresses = []) {
  const form = useForm({ defaultValues: { searchText: '' } });
  const searchText = useWatch({ control: form.control, name: 'searchText' });
  const isSearchable = addresses.length >= MIN_SEARCHABLE_COUNT || searchText !== '';
  return {
    matches: filterAddresses(addresses, searchText),
    searchText,
    clearSearch: () => form.setValue('searchText', ''),
    searchField: isSearchable ? (
      <TextField
        form={form}
        name="searchText"
        aria-label="Search your addresses"
        placeholder="Search your addresses"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="always"
        returnKeyType="search"
      />
    ) : null,
  };
}
