import { changeStandInStore, readStandInStore, STORE_RESULTS, type StandInStore } from './standInBilling';

/** A small panel at the top of the page, outside the app, that sets what the stand-in store does. */
export async function showStorePanel(): Promise<void> {
  const { result, delayMs, isOwned } = await readStandInStore();
  const form = document.createElement('form');
  form.style.cssText =
    'position:fixed;top:0;left:50%;transform:translateX(-50%);z-index:9;padding:0 8px 2px;border-radius:0 0 8px 8px;background:#33332d;color:#fff;font:11px/14px system-ui';
  form.innerHTML = `<details><summary>Stand-in store</summary>
    <p><label>Result <select name="result">${STORE_RESULTS.map((name) => `<option${name === result ? ' selected' : ''}>${name}</option>`).join('')}</select></label></p>
    <p><label>Delay in ms <input name="delayMs" type="number" min="0" value="${delayMs}" style="width:6em"></label></p>
    <p><label><input name="isOwned" type="checkbox"${isOwned ? ' checked' : ''}> The store account owns Pro</label></p></details>`;

  form.onsubmit = () => false;
  form.onchange = ({ target }) => {
    const { name, value, checked } = target as HTMLInputElement;
    void changeStandInStore({
      [name]: name === 'isOwned' ? checked : name === 'delayMs' ? Number(value) : value,
    } as Partial<StandInStore>);
  };
  document.body.append(form);
}
