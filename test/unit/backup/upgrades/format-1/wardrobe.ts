export const upgrade = ({ pieces }) => ({ pieces: pieces.map((piece) => ({ ...piece, price: null })) });
