// Android's date and time dialogs.
const dateDialogs = {
  reset: () =>
    Object.assign(dateDialogs, {
      /** The instant that the user sets. Without one, they dismiss the dialog. */
      answer: undefined,
      opened: [],
    }),
};

const dialog = part => ({
  async open(options) {
    dateDialogs.opened.push({ part, ...options });
    return dateDialogs.answer
      ? {
          action: `${part}SetAction`,
          timestamp: Date.parse(dateDialogs.answer),
          utcOffset: 330,
        }
      : { action: 'dismissedAction' };
  },
});

module.exports = {
  dateDialogs,
  modules: {
    RNCDatePicker: dialog('date'),
    RNCTimePicker: dialog('time'),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  },
};
