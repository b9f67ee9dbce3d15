export const moderation = `
select 1;
`;
