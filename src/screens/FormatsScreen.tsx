import FileArchive from 'lucide-react-native/icons/file-archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { Format } from '@/api/types';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SearchField } from '@/components/common/SearchField';
import { FormatCategory } from '@/components/upload/FormatCategory';
import { searchItems } from '@/domain/librarySearch';
import { useFormats } from '@/hooks/useFormats';
import type { ScreenProps } from '@/navigation/types';

function FormatBrowser({ formats }: { formats: Format[] }) {
  const [query, setQuery] = useState('');
  const matches = searchItems(formats, query, format => [format.name, ...format.extensions].join(' .'));
  const categories = [...new Set(matches.map(format => format.category))];
  return (
    <>
      <SearchField placeholder="Search formats" value={query} onChangeText={setQuery} />
      {query === '' && (
        <Banner
          tone="info"
          icon={FileArchive}
          title="Uploading an assembly?"
          message="Put it in one ZIP with all of its part files, up to 500 MB."
        />
      )}
      {categories.map(category => (
        <FormatCategory
          key={category}
          title={category}
          formats={matches.filter(format => format.category === category)}
        />
      ))}
      {matches.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No matching formats"
          message="Most CAD programs can export STEP, IFC, DXF or PDF."
        />
      )}
    </>
  );
}

export function FormatsScreen({ navigation }: ScreenProps<'Formats'>) {
  const query = useFormats();
  return (
    <Screen title="Supported formats" onBack={navigation.goBack}>
      <ScrollContent>
        {query.data ? (
          <FormatBrowser formats={query.data.formats} />
        ) : (
          <QueryFallback query={query} subject="the formats" />
        )}
      </ScrollContent>
    </Screen>
  );
}
