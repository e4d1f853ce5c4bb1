/** How sizes, shares and dates are written. */
export const formats = {
  sizes: {
    B: '{{value, number}} B',
    kB: '{{value, number}} kB',
    MB: '{{value, number}} MB',
    GB: '{{value, number}} GB',
    TB: '{{value, number}} TB',
  },
  percent: '{{value, number}}%',
  // Day.js patterns. Words in them go in square brackets, as in "MMMM [de] YYYY".
  dates: {
    month: 'MMMM YYYY',
    shortMonth: 'MMM YYYY',
    day: 'D MMM',
    date: 'D MMM YYYY',
    time: 'HH:mm',
    dateTime: 'D MMM YYYY, HH:mm',
  },
} as const;
