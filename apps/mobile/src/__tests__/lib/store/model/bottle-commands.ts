import { MAX_PHOTO_COUNT } from "@/lib/domain/bottle";
import type { BottleEntry } from "@/lib/domain/bottle-entry";
import type { DraftPhoto } from "@/lib/domain/photo";
import {
  addBottle,
  changeStatus,
  deleteBottle,
  editBottle,
  increaseQuantity,
  undoStatusChange,
} from "@/lib/store/bottle-actions";
import { addPour, addTasting, deleteTasting, editTasting } from "@/lib/store/tasting-actions";
import { buildBottleInputFixture, buildDraftPhotoFixture } from "../../../helpers/fixtures";
import { getBottleModel, setModelStatus } from "./collection-model";
import { TASTING_DATE, type Command, type CommandContext, type CommandFactory } from "./command";

function buildNewPhotos({ stepNumber, photoCount }: CommandContext): DraftPhoto[] {
  return Array.from({ length: photoCount }, (_, index) =>
    buildDraftPhotoFixture({ width: stepNumber * MAX_PHOTO_COUNT + index }),
  );
}

function listStoredPhotos({ collection }: CommandContext, entry: BottleEntry): DraftPhoto[] {
  return entry.photos.map(({ id, localUri, width, height }) => ({
    id,
    uri: collection.photoFiles.resolveUri(localUri),
    width,
    height,
  }));
}

function listWidths(photos: DraftPhoto[]): number[] {
  return photos.map(({ width }) => width);
}

function buildTastingInput(notes: string) {
  return { date: TASTING_DATE, rating: 4, notes };
}

/** Adds `quantity` bottles to `target`, from a new form or from an edit of `editedEntry`. */
function createMergeCommand(
  context: CommandContext,
  target: BottleEntry,
  editedEntry?: BottleEntry,
): Command {
  const { collection, quantity } = context;
  const input = buildBottleInputFixture({ producer: target.bottle.producer, quantity });
  const photos = editedEntry ? listStoredPhotos(context, editedEntry) : buildNewPhotos(context);
  return {
    spansKeys: editedEntry !== undefined,
    write: () => increaseQuantity(collection, target.bottle.id, { input, photos }, editedEntry),
    updateModel(model) {
      const bottle = getBottleModel(model, target);
      if (bottle.status === "empty") Object.assign(bottle, { status: "sealed", quantity: 0 });
      bottle.quantity += quantity;
      bottle.importId = undefined;
      bottle.photoWidths = [...bottle.photoWidths, ...listWidths(photos)].slice(0, MAX_PHOTO_COUNT);
      if (!editedEntry) return;
      const { tastings } = getBottleModel(model, editedEntry);
      bottle.tastings.push(...tastings.map(({ notes }) => ({ notes })));
      delete model.bottles[editedEntry.bottle.producer];
    },
  };
}

export const BOTTLE_COMMANDS = {
  addBottle(context) {
    const { collection, label, status, quantity } = context;
    const input = buildBottleInputFixture({ producer: label, status, quantity });
    const photos = buildNewPhotos(context);
    return {
      write: () => addBottle(collection, { input, photos }, "manual"),
      updateModel({ bottles }) {
        bottles[label] = { status, quantity, tastings: [], photoWidths: listWidths(photos) };
      },
    };
  },

  /** Also removes the first photo, reverses the others and adds new ones. */
  editBottle(context) {
    const { collection, entry, label, status, quantity } = context;
    if (!entry) return undefined;
    const changes = { status, quantity, region: label };
    const input = buildBottleInputFixture({ ...changes, producer: entry.bottle.producer });
    const keptPhotos = listStoredPhotos(context, entry).slice(1).reverse();
    const photos = [...keptPhotos, ...buildNewPhotos(context)].slice(0, MAX_PHOTO_COUNT);
    const photoWidths = listWidths(photos);
    return {
      write: () => editBottle(collection, entry.bottle.id, { input, photos }),
      updateModel: (model) =>
        Object.assign(getBottleModel(model, entry), changes, { photoWidths, importId: undefined }),
    };
  },

  deleteBottle: ({ collection, entry }) =>
    entry && {
      write: () => deleteBottle(collection, entry.bottle.id),
      updateModel: ({ bottles }) => delete bottles[entry.bottle.producer],
    },

  changeStatus: ({ collection, entry, status, undoable }) =>
    entry && {
      async write() {
        undoable.statusChange = await changeStatus(collection, entry.bottle.id, status);
      },
      updateModel: (model) => setModelStatus(getBottleModel(model, entry), status),
    },

  undoStatusChange({ collection, entries, undoable: { statusChange } }) {
    const entry = entries.find(({ bottle }) => bottle.id === statusChange?.before.bottle.id);
    if (!statusChange || !entry) return undefined;
    const { status, quantity } = statusChange.before.bottle;
    return {
      write: () => undoStatusChange(collection, statusChange),
      updateModel: (model) => Object.assign(getBottleModel(model, entry), { status, quantity }),
    };
  },

  increaseQuantity: (context) => context.entry && createMergeCommand(context, context.entry),

  mergeEditedBottle(context) {
    const target = context.entries.find((entry) => entry !== context.entry);
    return target && createMergeCommand(context, target, context.entry);
  },

  addTasting({ collection, entry, label, status }) {
    if (!entry) return undefined;
    const chosenStatus = status === "empty" ? "empty" : "open";
    const newStatus = entry.bottle.status === "sealed" ? chosenStatus : undefined;
    return {
      write: () => addTasting(collection, entry.bottle.id, buildTastingInput(label), newStatus),
      updateModel(model) {
        const bottle = getBottleModel(model, entry);
        bottle.tastings.push({ notes: label });
        if (newStatus) setModelStatus(bottle, newStatus);
      },
    };
  },

  editTasting({ collection, entry, label }) {
    const tasting = entry?.tastings[0];
    if (!entry || !tasting) return undefined;
    return {
      write: () => editTasting(collection, tasting, buildTastingInput(label)),
      updateModel: (model) => getBottleModel(model, entry).tastings.splice(0, 1, { notes: label }),
    };
  },

  deleteTasting({ collection, entry }) {
    const tasting = entry?.tastings[0];
    if (!entry || !tasting) return undefined;
    return {
      write: () => deleteTasting(collection, tasting),
      updateModel: (model) => getBottleModel(model, entry).tastings.shift(),
    };
  },

  addPour({ collection, label }) {
    const input = buildBottleInputFixture({ producer: label, status: "empty" });
    const tastings = [{ notes: label }];
    return {
      write: () => addPour(collection, input, buildTastingInput(label)),
      updateModel({ bottles }) {
        bottles[label] = { status: "empty", quantity: 1, tastings, photoWidths: [] };
      },
    };
  },
} satisfies Record<string, CommandFactory>;
