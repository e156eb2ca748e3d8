<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- AsyncStorage keeps all stored documents in a SQLite database. -->
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
