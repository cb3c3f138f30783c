import { useState } from 'react';
import { useDisclosure, type Disclosure } from '../../../hooks/useDisclosure';

interface ItemSheet<Item> {
  control: Disclosure;
  /** Stays set after closing, so that the sheet keeps its content while it slides away. */
  item: Item | null;
  openItem: (item: Item) => void;
}

/** The state of one sheet that serves every row of a list. */
export function useItemSheet<Item>(): ItemSheet<Item> {
  const control = useDisclosure();
  const [item, setItem] = useState<Item | null>(null);
  function openItem(newItem: Item): void {
    setItem(newItem);
    control.onOpen();
  }
  return { control, item, openItem };
}
