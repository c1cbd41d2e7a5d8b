import { ACTIVE_ENTITLEMENT } from '../../factories';
import { createPhone, startRuntime } from '../../phone';

/** A running app beside its reference model, which maps each item id to its expected units. */
export class ModeledPhone {
  model = new Map();
  undoModel = null;

  constructor(platform) {
    this.device = createPhone({ entitlement: ACTIVE_ENTITLEMENT, settings: { platform } });
  }

  get state() {
    return this.runtime.store.getState();
  }

  get stockpile() {
    return this.state.stored.stockpile;
  }

  async restartApp() {
    this.runtime?.stopSubscribers();
    this.runtime = await startRuntime(this.device);
    this.undoModel = null;
  }

  /** Applies `changes`, a list of `[itemId, modelItem]` in which `null` removes the id. */
  updateModel(changes, { hasUndo }) {
    this.undoModel = hasUndo ? this.model : null;
    this.model = new Map(
      [...new Map([...this.model, ...changes])].filter(([, modelItem]) => modelItem !== null),
    );
  }
}
