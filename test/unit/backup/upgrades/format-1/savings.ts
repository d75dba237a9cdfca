export const upgrade = ({ jars }) => ({ jars: jars.map((jar) => ({ ...jar, target_date: null })) });
