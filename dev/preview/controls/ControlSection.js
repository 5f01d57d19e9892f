export const ControlSection = ({ title, description, children }) => (
  <section>
    <h2>{title}</h2>
    {description && <p>{description}</p>}
    {children}
  </section>
);
