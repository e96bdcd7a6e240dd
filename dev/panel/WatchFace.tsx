import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { STORE_CATEGORIES } from '../../src/domain/category';
import { en } from '../../src/i18n/locales/en';
import { getWatchRows } from '../fakes/fakeWatch';
import type { PreviewDevice } from '../preview/previewDevice';

const PICKER_TITLES = {
  noStore: 'No shop nearby',
  lookupFailed: 'Lookup failed',
  phoneUnreachable: 'Phone out of reach',
  requested: 'Kind of store',
};

interface WatchFaceProps {
  device: PreviewDevice;
}

/** A plain view of the fake watch, which talks to the app's real watch handler. */
export const WatchFace = ({ device }: WatchFaceProps): ReactElement => {
  const watch = useStore(device.watch);
  const { screen } = watch;

  if (screen.name === 'home') {
    return (
      <>
        <button
          className="primary"
          onClick={() =>
            watch.detectStores(device.fakes.locationProvider.position)
          }
        >
          What’s here?
        </button>
        <input
          aria-label="Dictate"
          placeholder="Dictate, then Enter"
          onKeyDown={({ key, currentTarget }) => {
            if (key === 'Enter') {
              watch.dictateText(currentTarget.value);
              currentTarget.value = '';
            }
          }}
        />
      </>
    );
  }

  const rows =
    screen.name === 'list' ? getWatchRows(watch, screen.category) : [];
  return (
    <>
      {screen.name === 'locating' && <p>Locating…</p>}
      {screen.name === 'picker' && (
        <>
          <p>{PICKER_TITLES[screen.reason]}</p>
          {STORE_CATEGORIES.map(category => (
            <button
              key={category}
              onClick={() => watch.chooseCategory(category)}
            >
              {en.category[category]}
            </button>
          ))}
        </>
      )}
      {screen.name === 'list' && (
        <>
          <p>{screen.store?.name || en.category[screen.category]}</p>
          {rows.length === 0 && <p>Nothing for this store</p>}
          {rows.map(row => (
            <button
              key={row.id}
              role="checkbox"
              aria-checked={row.isChecked}
              onClick={() => watch.setItemChecked(row, !row.isChecked)}
            >
              {row.name}
            </button>
          ))}
          <button onClick={watch.showPicker}>Another kind of store</button>
        </>
      )}
      <button onClick={watch.showHome}>Back</button>
    </>
  );
};
