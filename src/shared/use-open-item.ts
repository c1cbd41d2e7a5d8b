import { useRouter } from 'expo-router';
import type { Item } from '@/domain/item';

export function useOpenItem(): (item: Item) => void {
  const router = useRouter();
  return (item) => router.navigate({ pathname: '/item', params: { itemId: item.id } });
}
